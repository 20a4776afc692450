import { writeFile } from 'node:fs/promises';
import { Argument, Command, Option } from 'commander';
import type { Paper, SheetFormat } from '@/types/sheet.types';
import { paperSchema, sheetFormatSchema } from '@/types/sheet.types';

export const printCommand = new Command('print')
  .description('write a target that calibrates itself, as a PDF to print at 100%')
  .addArgument(new Argument('<format>', 'the target').choices(sheetFormatSchema.options))
  .addOption(new Option('--paper <size>', 'the paper').choices(paperSchema.options).default('letter'))
  .requiredOption('--out <file>', 'the PDF to write')
  .action(async (format: SheetFormat, { paper, out }: { paper: Paper; out: string }) => {
    if (!/\.pdf$/i.test(out)) throw new Error(`--out must name a .pdf file, not "${out}"`);
    const { sheetPdf } = await import('@/core/sheets/sheetPdf');
    await writeFile(out, await sheetPdf(format, paper));
    console.log(`Wrote ${out}. Print it at 100%, not "Fit to page".`);
  });
