import type { CountScenario } from './count-scenario.js';

const TODAY_STOPS = `context, run_stops s join runs on runs.id = run_id
  where date = today and s.status = 'pending' and s.removed_at is null`;

const UNATTEMPTED_RUN_IDS = `select run_id from context, run_stops s join runs on runs.id = run_id
  where date = today group by run_id having every(s.status = 'pending')`;

export const RUN_SCENARIOS: CountScenario[] = [
  {
    name: 'reorderStops',
    method: 'PUT',
    query: `select '/runs/' || run_id || '/sequence' as url,
        json_build_object('stopIds', json_agg(id order by sequence desc)) as body
      from run_stops group by run_id having every(status = 'pending')`,
  },
  {
    name: 'copyPreviousRuns',
    method: 'POST',
    query: `select '/runs/copy' as url, json_build_object('date', today + 1) as body from context`,
  },
  {
    name: 'startRun',
    method: 'POST',
    expectedStatus: 204,
    setupStatements: [
      `update runs set status = 'planned', started_at = null where id in (${UNATTEMPTED_RUN_IDS})`,
      `update orders set status = 'approved'
        where id in (select order_id from run_stops where run_id in (${UNATTEMPTED_RUN_IDS}))`,
    ],
    query: `select '/runs/' || id || '/start' as url, driver_id as sender, '{}'::json as body
      from runs where id in (${UNATTEMPTED_RUN_IDS})`,
  },
  {
    name: 'deleteRun',
    method: 'DELETE',
    expectedStatus: 204,
    query: `select '/runs/' || run_id as url from (${UNATTEMPTED_RUN_IDS}) runs`,
  },
  {
    name: 'addStops',
    method: 'POST',
    query: `select '/runs/' || runs.id || '/stops' as url,
        json_build_object('orderIds', json_agg(o.id)) as body
      from runs join orders o on delivery_date = date
      where runs.status = 'in_progress' and removed_at is null and o.status = 'approved'
      group by runs.id`,
  },
  {
    name: 'updateRun',
    method: 'PUT',
    query: `select '/runs/' || run_id as url,
        json_build_object('name', 'Renamed', 'driverId', driver_id) as body
      from ${TODAY_STOPS}`,
  },
  {
    name: 'listDeliveryConflicts',
    setupStatements: [
      `insert into delivery_reports (
          supplier_id, client_id, stop_id, reporter_id, status, completed_at, comment,
          recipient_name, conflict_reason, lines)
        select s.supplier_id, s.id, s.id, driver_id, 'delivered', today, '', '', 'order_changed', (
          select jsonb_agg(jsonb_build_object(
            'lineId', id, 'approvedQty', approved_qty, 'deliveredQty', approved_qty))
          from order_lines where order_id = s.order_id)
        from ${TODAY_STOPS}`,
    ],
    query: `select '/delivery-conflicts' as url`,
  },
  {
    name: 'settleDeliveryConflict',
    method: 'POST',
    expectedStatus: 204,
    query: `select '/delivery-conflicts/' || id || '/settle' as url,
        '{"resolution": "accepted"}'::json as body
      from delivery_reports where conflict_reason is not null`,
  },
  {
    name: 'skipStop',
    method: 'POST',
    query: `select '/stops/' || s.id || '/skip' as url, driver_id as sender, json_build_object(
        'clientId', gen_random_uuid(), 'completedAt', now(), 'reason', 'Closed') as body
      from ${TODAY_STOPS}`,
  },
  {
    name: 'completeStop: kept as a conflict',
    method: 'POST',
    query: `select '/stops/' || stop_id || '/complete' as url, reporter_id as sender,
        json_build_object('clientId', gen_random_uuid(), 'completedAt', now(), 'lines', lines) as body
      from delivery_reports where resolution = 'accepted'`,
  },
  {
    name: 'moveStop',
    method: 'POST',
    query: `select '/stops/' || s.id || '/move' as url,
        json_build_object('runId', (select id from runs where date = today + 2)) as body
      from ${TODAY_STOPS}`,
  },
  {
    name: 'removeStop',
    method: 'DELETE',
    expectedStatus: 204,
    query: `select '/stops/' || s.id as url from context, run_stops s join runs on runs.id = run_id
      where date = today + 2 order by sequence desc`,
  },
];
