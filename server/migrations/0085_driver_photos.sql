-- A driver with a run may read what every customer may: the supplier's product photos. The
-- condition is evaluated once per statement; matching each product to a stop would cost a scan of
-- the driver's history.
create policy driver_reads on products for select to dawnrun_driver
  using (supplier_id = (select current_supplier_id()) and exists (select from runs));
create policy driver_reads on files for select to dawnrun_driver
  using (supplier_id = (select current_supplier_id())
    and starts_with(storage_path, 'product-photos/')
    and exists (select from runs));

grant select (id, photo_storage_path) on products to dawnrun_driver;
grant select on files to dawnrun_driver;
