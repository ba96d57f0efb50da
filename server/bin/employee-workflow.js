#!/usr/bin/env node
import { Command } from 'commander';
import { importFolder } from '../src/infra/modules.js';

const program = new Command('employee-workflow').description(
    'The Employee Workflow server. Settings come from the environment.',
);

/** Returns the parent of commands such as `company create`, making it on first use. */
const group = (name) =>
    program.commands.find((command) => command.name() === name) ??
    program.command(name).description(`Commands for ${name}`);

for (const [, command] of await importFolder(new URL('../src/commands/', import.meta.url))) {
    command.register({ program, group });
}

try {
    await program.parseAsync();
} catch (error) {
    console.error(`error: ${error.message || error.code}`);
    process.exit(1);
}
