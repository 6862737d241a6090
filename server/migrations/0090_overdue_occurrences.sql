alter type occurrence_outcome add value 'missed';

-- When the standing order was last saved, paused or resumed, or its site or customer restored.
-- It covers no date that had closed by then. Existing rows cover dates that close from now on.
alter table standing_orders add column effective_from timestamptz not null default now();
alter table standing_orders alter column effective_from drop default;

alter table delivery_days
  -- A date added after its cut-off never took orders. Null when unknown.
  add column added_at timestamptz,
  -- When the date stopped taking orders, if cutoff_at was set to a time that had already passed.
  add column ordering_closed_at timestamptz;
