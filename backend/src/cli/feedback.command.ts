import { FEEDBACK_STATUSES } from '@badator/contract';
import { Argument, Command, Option } from 'commander';
import { erase, exportToFile, list, mark, show } from './feedback/actions.js';

const byStatus = (): Option =>
  new Option('--status <status>', 'only messages with this status').choices(
    FEEDBACK_STATUSES,
  );

const byInstall = (): Option =>
  new Option('--install <installId>', 'the messages of one install of the app');

export const feedbackCommand = (): Command => {
  const feedback = new Command('feedback').description(
    "read, mark, erase and export riders' messages",
  );
  feedback
    .command('list')
    .description('one line for each message, oldest first')
    .addOption(byStatus())
    .addOption(byInstall())
    .action(list);
  feedback.command('show <id...>').description('messages in full').action(show);
  feedback
    .command('mark')
    .description('set the status of messages')
    .addArgument(new Argument('<status>').choices(FEEDBACK_STATUSES))
    .argument('<id...>')
    .action(mark);
  feedback
    .command('erase [id...]')
    .description('delete messages for good')
    .addOption(byInstall())
    .action(erase);
  feedback
    .command('export')
    .description('write messages to a CSV file')
    .requiredOption('-o, --out <file>', 'the file to write')
    .option(
      '--recipient <name>',
      'only what this recipient in OWNER_FILE receives, encrypted to its key',
    )
    .addOption(byStatus())
    .addOption(byInstall())
    .action(exportToFile);
  return feedback;
};
