import type { SessionService } from './session/sessionService';

/**
 * The background task: renews the reminders, and cancels those of doses that another phone marked.
 * The session stays open, because the user may open the app in the same process meanwhile.
 */
export async function refreshInBackground(session: SessionService): Promise<void> {
  if (session.state.getValue().status !== 'ready') await session.start();
  const state = session.state.getValue();
  if (state.status === 'unavailable') throw new Error('The stored session could not be read');
  if (state.status !== 'ready') return;
  const { reminders, sync } = state.account;
  // The system may end the task while the network is slow, so the plan is renewed first.
  await reminders.reconcile();
  await sync.synchronize();
  await session.waitForTransitions();
  await reminders.reconcile();
}
