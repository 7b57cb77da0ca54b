import '../../../../test/nativeLibraries';
import { openDatabase } from './database';

let database;

const insertNote = (executor, text) =>
  executor.execute('INSERT INTO notes VALUES (?)', [text]);
const listNotes = () => database.execute('SELECT text FROM notes');

beforeEach(async () => {
  database = openDatabase();
  await database.execute('CREATE TABLE notes (text TEXT)');
});

test('a transaction commits and returns its result', async () => {
  const result = await database.transaction(async executor => {
    await insertNote(executor, 'committed');
    return 'result';
  });

  expect(result).toBe('result');
  expect(await listNotes()).toEqual([{ text: 'committed' }]);
});

test('a rollback discards its own writes and keeps a concurrent one', async () => {
  const transaction = database.transaction(async executor => {
    await insertNote(executor, 'discarded');
    throw new Error('action failed');
  });
  const concurrentWrite = insertNote(database, 'concurrent');

  await expect(transaction).rejects.toThrow('action failed');
  await concurrentWrite;
  expect(await listNotes()).toEqual([{ text: 'concurrent' }]);
});
