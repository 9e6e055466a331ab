/** The guidance that the card's warnings are written from. */
export const WARNING_SOURCES = [
  { name: 'World Duchenne Organization', address: 'worldduchenne.org/emergency-cards' },
  { name: 'Duchenne Emergency', address: 'duchenneemergency.co.uk/steroid-treatment' },
  { name: 'Parent Project Muscular Dystrophy', address: 'parentprojectmd.org' },
  { name: 'DMD Care Guide', address: 'dmdcare.guide/long-bone-fractures' },
  { name: 'Defeat Duchenne Canada', address: 'defeatduchenne.ca/emergency-care' },
];
