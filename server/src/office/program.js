import { Argument, Command } from 'commander';
import { EXPORT_KINDS } from '../desk/exports/exportKinds.js';
import { IMPORT_KINDS } from '../desk/imports/importKinds.js';
import {
  addCompany,
  createKey,
  deactivateUser,
  listCompanies,
  listKeys,
  reactivateUser,
  revokeKey,
} from './accountActions.js';
import { runExport, runImport, runPosted } from './fileActions.js';

function addCompanyScopedCommand(parent, name, description) {
  return parent
    .command(name)
    .description(description)
    .requiredOption('--company <name>', "the company's name");
}

function addCompanyCommands(program) {
  const company = program
    .command('company')
    .description('add or list companies');
  company
    .command('add <name>')
    .description('add a company')
    .option('--time-zone <zone>', 'its time zone (default: Europe/London)')
    .action(addCompany);
  company
    .command('list')
    .description('list the companies')
    .action(listCompanies);
}

function addFileCommands(program) {
  addCompanyScopedCommand(program, 'import', 'import a file, all or nothing')
    .addArgument(
      new Argument('<kind>', 'what the file holds').choices(
        Object.keys(IMPORT_KINDS),
      ),
    )
    .argument('<file>', 'a CSV, .xlsx or .xls file')
    .option('--dry-run', 'report what would change, and save nothing')
    .option('--location <name>', 'the location of every level in the file')
    .option(
      '--column <field=heading>',
      'read a field from this column; may be repeated',
      (choice, choices = []) => [...choices, choice],
    )
    .option('--sheet <name>', 'the sheet to read from a workbook')
    .option('--decimal-mark <mark>', '"." or ",", if the file does not show it')
    .option('--skip-blank-codes', 'pass over rows that have no code')
    .action(runImport);

  addCompanyScopedCommand(program, 'export', 'export CSV or a workbook')
    .addArgument(
      new Argument('<kind>', 'what to export').choices(
        Object.keys(EXPORT_KINDS),
      ),
    )
    .option('--from <date>', 'the first day, as YYYY-MM-DD')
    .option('--to <date>', 'the last day, as YYYY-MM-DD')
    .option('--after <cursor>', 'only movements after this one, or "posted"')
    .option('--out <file>', 'a .csv or .xlsx file (default: standard output)')
    .action(runExport);

  addCompanyScopedCommand(
    program,
    'posted',
    'say how far the desk system has posted',
  )
    .argument('<cursor>', 'the last Movement ID that it has posted, or 0')
    .option('--rewind', 'allow a cursor earlier than the last one given')
    .action(runPosted);
}

function addUserCommands(program) {
  const user = program
    .command('user')
    .description('deactivate or reactivate a person');
  user
    .command('deactivate <email>')
    .description('sign a leaver out everywhere, and list their tools')
    .action(deactivateUser);
  user
    .command('reactivate <email>')
    .description('let them sign in again')
    .action(reactivateUser);
}

function addKeyCommands(program) {
  const key = program.command('key').description("manage a desk system's keys");
  addCompanyScopedCommand(key, 'create', 'create a key, and show it once')
    .option('--label <text>', 'what the key is for')
    .action(createKey);
  addCompanyScopedCommand(key, 'list', "list the keys' ids").action(listKeys);
  addCompanyScopedCommand(key, 'revoke <id>', 'stop a key working').action(
    revokeKey,
  );
}

export function buildProgram() {
  const program = new Command('office').description(
    'Sets a company up from its own files, and exports its figures.',
  );
  addCompanyCommands(program);
  addFileCommands(program);
  addUserCommands(program);
  addKeyCommands(program);
  return program;
}
