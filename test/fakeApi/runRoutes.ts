import type {
  DeliveryReportResult,
  DriverRun,
  DriverRunList,
  StopStatus,
} from '../../src/api/api.generated';
import type { FakeApiServer, FakeRequest } from './FakeApiServer';

export interface FakeRunData {
  runs: DriverRun[];
  /** Each completion or skip that the server stored, in order of arrival. */
  deliveryReports: (DeliveryReportResult & {
    clientId: string;
    stopId: string;
  })[];
}

/** Ignores a clientId that it has seen, and keeps a report for a missing or done stop as a conflict. */
export function recordReport(
  { runs, deliveryReports }: FakeRunData,
  { params, body }: FakeRequest,
  status: StopStatus,
): DeliveryReportResult {
  const { clientId, lines, reason, ...details } = body;
  const earlierReport = deliveryReports.find(
    report => report.clientId === clientId,
  );
  if (earlierReport) {
    return earlierReport;
  }
  const stop = runs
    .flatMap(run => run.stops)
    .find(({ id }) => id === params.id);
  const report = { clientId, stopId: params.id, conflictReason: null };
  if (stop?.status === 'pending') {
    Object.assign(stop, { status, comment: reason, ...details });
    stop.lines.forEach((line, index) => {
      line.deliveredQty = lines?.[index].deliveredQty ?? null;
    });
    deliveryReports.push(report);
  } else {
    deliveryReports.push({
      ...report,
      conflictReason: stop ? 'already_recorded' : 'order_cancelled',
    });
  }
  return deliveryReports[deliveryReports.length - 1];
}

export function listReportedStopIds({ data }: { data: FakeRunData }) {
  return data.deliveryReports.map(report => report.stopId);
}

export function addRunRoutes(server: FakeApiServer, data: FakeRunData) {
  server.setHandler('GET /runs/today', (): DriverRunList => ({
    items: data.runs,
  }));
  server.setHandler('POST /runs/:id/start', ({ params, body }) => {
    const run = data.runs.find(({ id }) => id === params.id);
    if (run?.status === 'planned') {
      Object.assign(run, { status: 'in_progress', ...body });
    }
  });
  server.setHandler('POST /stops/:id/complete', request =>
    recordReport(data, request, 'delivered'),
  );
  server.setHandler('POST /stops/:id/skip', request =>
    recordReport(data, request, 'skipped'),
  );
}
