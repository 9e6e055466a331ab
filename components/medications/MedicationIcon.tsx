import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import type { AccentName, IconName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { Medication, MedicationForm } from '@/domain/medications/records';

import { IconBadge } from '../ui/Icon';

const SIZE = 44;
const CENTER = SIZE / 2;

type PillForm = 'tablet' | 'capsule';

const APPEARANCES: Record<
  Exclude<MedicationForm, PillForm>,
  { icon: IconName; color: AccentName }
> = {
  liquid: { icon: 'water', color: 'teal' },
  powder: { icon: 'beaker', color: 'orange' },
  injection: { icon: 'eyedrop', color: 'purple' },
  infusion: { icon: 'flask', color: 'purple' },
  inhaler: { icon: 'cloud', color: 'teal' },
  other: { icon: 'medkit', color: 'green' },
};

/** Ionicons has no pill. Tablets get this shape too: a scored circle reads as a prohibition sign. */
function PillBadge({ form }: { form: PillForm }): ReactNode {
  const { color, tint } = useTheme().accents[form === 'tablet' ? 'blue' : 'purple'];
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={tint} />
      <G transform={`translate(${CENTER} ${CENTER}) rotate(45)`}>
        <Rect x={-6} y={-13} width={12} height={26} rx={6} fill={color} />
        <Line x1={-7} x2={7} stroke={tint} strokeWidth={2} strokeLinecap="round" />
      </G>
    </Svg>
  );
}

export function MedicationIcon({ medication: { form } }: { medication: Medication }): ReactNode {
  if (form === 'tablet' || form === 'capsule') return <PillBadge form={form} />;
  return <IconBadge {...APPEARANCES[form]} size={SIZE} />;
}
