/** What the user reads when an export or an import does not go through. */
import { type FileProblem, MAX_IMPORT_MEGABYTES } from '../../types/dataTransfer';

export interface TransferMessage {
  title: string;
  message: string;
}

export const OUTCOME_MESSAGES = {
  exportLocked: {
    title: 'Your journal is locked',
    message: 'An export includes your journal, so it needs unlocking first. Nothing was shared.',
  },
  exportIncomplete: {
    title: 'That export is incomplete',
    message:
      'Some of your data couldn’t be read just now, so the file doesn’t have it. It is still on your phone. Export again before you delete anything.',
  },
  exportFailed: {
    title: 'The export didn’t work',
    message: 'Your data is unchanged. Check that your phone has some free space, then try again.',
  },
  readFailed: {
    title: 'That file couldn’t be opened',
    message:
      'Choose the .json file that Underfoot exported. If it is in a cloud drive, download it first. Nothing was changed.',
  },
  importLocked: {
    title: 'Your journal is locked',
    message: 'An import can change your journal, so it needs unlocking first. Nothing was changed.',
  },
  importStopped: {
    title: 'Import stopped',
    message: 'What was added so far is safe. Import the same file again to add the rest.',
  },
  importFailed: {
    title: 'The import didn’t finish',
    message:
      'Your phone couldn’t read or save part of your data. Nothing was lost. Check that it has some free space, then import the same file again.',
  },
} satisfies Record<string, TransferMessage>;

const PROBLEM_MESSAGES = {
  empty: {
    title: 'That file is empty',
    message: 'It may not have finished downloading. Try a fresh copy.',
  },
  notExport: {
    title: 'That isn’t an Underfoot export',
    message: 'Look for a file with a name like underfoot-2027-01-31.json.',
  },
  notUtf8: {
    title: 'That file isn’t readable text',
    message:
      'It is another kind of file, or an export that was damaged or saved in another encoding. Use the original export, or save it as UTF-8.',
  },
  truncated: {
    title: 'That file is cut short or damaged',
    message: 'It may not have finished copying. Try a fresh copy, or export again.',
  },
  newerFormat: {
    title: 'That file is from a newer Underfoot',
    message: 'Update the app, then import it again.',
  },
  tooLarge: {
    title: 'That file is too large',
    message: `Underfoot can import files of up to ${MAX_IMPORT_MEGABYTES} MB. Check that you chose the right one.`,
  },
} satisfies Record<string, TransferMessage>;

export function describeFileProblem(problem: FileProblem): TransferMessage {
  const { title, message } =
    problem.type === 'invalidValue'
      ? {
          title: 'Part of that file is damaged',
          message: `The value at “${problem.path}” is missing or not valid. Use the original export, or export again.`,
        }
      : PROBLEM_MESSAGES[problem.type];
  return { title, message: `${message} Nothing was changed.` };
}
