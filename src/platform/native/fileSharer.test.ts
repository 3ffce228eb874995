import { File } from 'expo-file-system';

import { createFileSharer } from './fileSharer';

jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));

const { shareAsync } = jest.requireMock('expo-sharing/build/SharingNativeModule');

async function shareFile(fileName: string, fileSharer = createFileSharer()) {
  await fileSharer.shareCsv(fileName, 'Time,Temperature (°C)');
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares a file that is still readable after the share sheet closes', async () => {
  const file = await shareFile('history.csv');

  expect(await file.text()).toBe('Time,Temperature (°C)');
});

it('declares the CSV media type', async () => {
  await shareFile('history.csv');

  expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'text/csv' });
});

it('keeps a name with path characters inside the export directory', async () => {
  const file = await shareFile('../Tent #1/RH 50%.csv');

  expect(file.uri).toBe('file:///mock/cache/exports/..-Tent-1-RH-50-.csv');
});

it('deletes an export at the next export', async () => {
  const fileSharer = createFileSharer();
  const firstFile = await shareFile('first.csv', fileSharer);

  await shareFile('second.csv', fileSharer);

  expect(firstFile.exists).toBe(false);
});

it('deletes an export at the next launch', async () => {
  const file = await shareFile('history.csv');

  createFileSharer();

  expect(file.exists).toBe(false);
});

it('rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now'));

  await expect(shareFile('history.csv')).rejects.toThrow('Another share request');
});
