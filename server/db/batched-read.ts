import { isPool, withConnection } from './pool';
import type { Db } from './types';

interface Batch<Question, Answer> {
  questions: Question[];
  answers: Promise<Answer[]>;
}

/**
 * Lets callers that are waiting for a connection at the same time share one statement, which shortens the queue in a
 * rush. Nobody joins a statement that has been sent, so an answer is never older than its question.
 * `readMany` gives one answer for each question, in order. No question may be able to make it fail.
 */
export function batchedRead<Question, Answer>(
  readMany: (db: Db, questions: Question[]) => Promise<Answer[]>,
): (db: Db, question: Question) => Promise<Answer> {
  const waiting = new WeakMap<Db, Batch<Question, Answer>>();

  function openBatch(db: Db): Batch<Question, Answer> {
    const questions: Question[] = [];
    const close = (): void => {
      if (waiting.get(db) === batch) waiting.delete(db);
    };
    const answers = withConnection(db, (connection) => {
      close();
      return readMany(connection, questions);
    });
    // A batch that never gets a connection closes too.
    const batch = { questions, answers: answers.finally(close) };
    waiting.set(db, batch);
    return batch;
  }

  return async (db, question) => {
    if (!isPool(db)) return (await readMany(db, [question]))[0]!;
    const { questions, answers } = waiting.get(db) ?? openBatch(db);
    const position = questions.push(question) - 1;
    return (await answers)[position]!;
  };
}
