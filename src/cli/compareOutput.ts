import { changeWords } from '@/core/history/percent';
import { closeCallAdvice } from '@/core/history/verdict';
import { NO_FIGURE } from '@/core/measure/formatting';
import { plural } from '@/core/records/names';
import { decisive, judge } from '@/core/stats/judge';
import { estimateSigma, PER_SIGMA, scaled } from '@/core/stats/sigma';
import type { Interval, Stratum } from '@/types/stats.types';
import type { ResultsFile } from './compareInput';
import { textTable } from './textTable';

type Files = readonly [ResultsFile, ResultsFile];

interface ComparisonJson {
  sides: { file: string; groups: number; shots: number; sigmaMoa?: number; sigmaMoaCi95?: Interval }[];
  ratio: number;
  ratioCi95: Interval;
  p: number;
  winner: 0 | 1 | null;
}

const strataOf = ([a, b]: Files): Stratum[] => [[a.sums, b.sums]];

export function comparisonJson(files: Files): ComparisonJson {
  const judgement = judge(strataOf(files));
  const { value, interval, p } = judgement.ratio;
  const tighter = value < 1 ? 0 : 1;
  return {
    sides: files.map(({ path, sums }) => {
      const sigma = estimateSigma(sums);
      return {
        file: path,
        groups: sums.groups,
        shots: sums.shots,
        sigmaMoa: sigma?.value,
        sigmaMoaCi95: sigma?.interval,
      };
    }),
    ratio: value,
    ratioCi95: interval(),
    p,
    winner: decisive([judgement]).length > 0 ? tighter : null,
  };
}

function sentence([a, b]: Files): string {
  const ordered: Files = judge(strataOf([a, b])).ratio.value > 1 ? [b, a] : [a, b];
  const strata = strataOf(ordered);
  const judgement = judge(strata);
  const { ratio } = judgement;
  if (decisive([judgement]).length === 0) return `Too close to call: ${closeCallAdvice(strata, ratio, 1)}`;
  const { change, range } = changeWords({ value: ratio.value, interval: ratio.interval() });
  return `${ordered[0].path} is ${change} (${range})`;
}

const withInterval = (value: number, [low, high]: Interval): string =>
  `${value.toFixed(3)} (${low.toFixed(3)}–${high.toFixed(3)})`;

export function comparisonText(files: Files): string {
  const angles = (label: string, perSigma: number): string[] => [
    `${label}, MOA`,
    ...files.map(({ sums }) => {
      const sigma = estimateSigma(sums);
      const angle = sigma && scaled(sigma, perSigma);
      return angle ? withInterval(angle.value, angle.interval) : NO_FIGURE;
    }),
  ];
  const rows = [
    ['', ...files.map(({ path }) => path)],
    ['Groups', ...files.map(({ sums }) => String(sums.groups))],
    ['Shots', ...files.map(({ sums }) => String(sums.shots))],
    angles('Sigma', 1),
    angles('Mean radius', PER_SIGMA.meanRadius),
    angles('Half within', PER_SIGMA.cep50),
    angles('95% within', PER_SIGMA.r95),
    angles('5-shot spread', PER_SIGMA.fiveShotSpread),
  ];
  const { ratio, ratioCi95, p } = comparisonJson(files);
  return [
    textTable(rows),
    '',
    `Ratio of sigmas ${withInterval(ratio, ratioCi95)}, F test p = ${p.toPrecision(2)}. Ranges are 95% intervals.`,
    sentence(files),
  ].join('\n');
}

export function warningsAbout(files: Files): string[] {
  const skipped = files
    .filter(({ failedJobs }) => failedJobs > 0)
    .map(({ path, failedJobs }) => `${path}: ${plural(failedJobs, 'failed job')} left out`);
  const distances = new Set(files.flatMap(({ distancesYd }) => [...distancesYd]));
  const mixed = 'the groups were shot at different distances. Angles allow for size, but not for wind';
  return distances.size > 1 ? [...skipped, mixed] : skipped;
}
