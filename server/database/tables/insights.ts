import type {BenchmarkMetric} from '@core/api/schemas/insights';

export type InsightTables = {
  surgeonMedians: {
    facilityId: string;
    surgeonId: string;
    procedureKey: string;
    metric: BenchmarkMetric;
    medianMin: number;
    caseCount: number;
  };
  benchmarkRefreshes: {facilityId: string; dueAt: string};
  screenCounts: {date: string; screen: string; count: number};
  errorReports: {
    date: string;
    screen: string;
    errorName: string;
    stack: string;
    count: number;
  };
};
