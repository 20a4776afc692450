#!/usr/bin/env node
import { Command } from 'commander';
import { describeError } from '@/utils/errors';
import { version } from '../../package.json';
import { compareCommand } from './compare';
import { printCommand } from './print';
import { serveCommand } from './serve';
import { analyzeCommand } from './analyze/command';

// Each command loads its heavy parts inside its action, so that the others start quickly.
new Command('target-analysis')
  .description('Measure shooting groups from photos.')
  .version(version)
  .addCommand(analyzeCommand)
  .addCommand(compareCommand)
  .addCommand(printCommand)
  .addCommand(serveCommand)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(`error: ${describeError(error)}`);
    process.exitCode = 1;
  });
