import {z} from 'zod';
import {idSchema} from './primitives';

const medianSchema = z.object({
  count: z.number(),
  medianMin: z.number().nullable(),
});

const figuresSchema = z.object({
  /** Completed cases. */
  count: z.number(),
  medianCaseMin: z.number().nullable(),
  /** A turnover counts for the case that follows it. */
  turnover: medianSchema,
  idleGaps: z.object({count: z.number(), totalMin: z.number()}),
  staffingGaps: z.object({
    openRoleCaseCount: z.number(),
    lateStepCount: z.number(),
  }),
});
export type Figures = z.output<typeof figuresSchema>;

const stepFiguresSchema = z.object({
  stepId: idSchema,
  templateId: idSchema,
  templateName: z.string(),
  surgeonName: z.string(),
  title: z.string(),
  count: z.number(),
  medianMin: z.number(),
  expectedMin: z.number().nullable(),
  bottleneck: z.boolean(),
});
export type StepFigures = z.output<typeof stepFiguresSchema>;

export const analyticsSchema = figuresSchema.extend({
  procedures: z.array(
    figuresSchema.extend({
      procedureType: z.string(),
      steps: z.array(stepFiguresSchema),
    }),
  ),
});
export type Analytics = z.output<typeof analyticsSchema>;

export const BENCHMARK_METRICS = [
  'caseMin',
  'incisionToCloseMin',
  'turnoverMin',
] as const;
export type BenchmarkMetric = (typeof BENCHMARK_METRICS)[number];

const comparisonSchema = z.object({
  metric: z.enum(BENCHMARK_METRICS),
  own: z.object({medianMin: z.number(), caseCount: z.number()}).nullable(),
  /** Null below the threshold of 5 surgeons from 2 facilities. */
  peers: z
    .object({
      p25: z.number(),
      p50: z.number(),
      p75: z.number(),
      surgeonCount: z.number(),
    })
    .nullable(),
});
export type Comparison = z.output<typeof comparisonSchema>;

export const benchmarksSchema = z.object({
  procedures: z.array(
    z.object({
      procedureType: z.string(),
      comparisons: z.array(comparisonSchema),
    }),
  ),
});
export type Benchmarks = z.output<typeof benchmarksSchema>;
