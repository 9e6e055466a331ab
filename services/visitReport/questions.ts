import { AppError } from '@/api/errors';
import { compareByCreation } from '@/domain/medications/history';
import {
  MAX_OPEN_QUESTION_COUNT,
  questionKind,
  type Question,
} from '@/domain/visitReport/questions';
import type { RecordReader } from '@/storage/recordReader';
import { buildSave } from '@/storage/recordStore';

import type { AccountCore } from '../session/accountCore';

/** Oldest first. */
export async function listQuestions(records: RecordReader, profileId: string): Promise<Question[]> {
  return (await records.listRecords(questionKind, { profileId })).sort(compareByCreation);
}

export async function addQuestion(
  { records, adapters }: AccountCore,
  profileId: string,
  text: string,
): Promise<void> {
  const questions = await listQuestions(records, profileId);
  if (questions.filter(({ isAsked }) => !isAsked).length >= MAX_OPEN_QUESTION_COUNT) {
    throw new AppError('too_many_questions');
  }
  const createdAt = Math.max(adapters.clock.getNow(), (questions.at(-1)?.createdAt ?? 0) + 1);
  await records.commitWrites([
    buildSave(questionKind, { profileId, text, isAsked: false, createdAt }),
  ]);
}
