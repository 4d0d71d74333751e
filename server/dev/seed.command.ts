import { runCommand } from '../src/commands/run-command.js';
import { loadDevConfig } from './dev-config.js';
import { seedDatabase } from './seed.js';

await runCommand(() => seedDatabase(loadDevConfig()));
