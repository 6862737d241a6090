create type category_icon as enum (
  'meat', 'poultry', 'fish', 'dairy', 'eggs', 'vegetables', 'fruit', 'herbs', 'bakery', 'pantry',
  'frozen', 'drinks', 'coffee', 'sweets', 'cleaning', 'other'
);

-- Sorts "Box 2" before "Box 10", whatever the database's locale.
create collation natural_order (provider = icu, locale = 'en-GB-u-kn-true');

-- PDFs and product photos.
create table files (
  supplier_id uuid not null references suppliers,
  storage_path text not null,
  -- Null means that every customer of the supplier may read the file.
  customer_id uuid,
  content_type text not null,
  content bytea not null,
  primary key (supplier_id, storage_path),
  foreign key (supplier_id, customer_id) references customers (supplier_id, id)
);

call enable_supplier_isolation('files');
create policy customer_reads on files for select to dawnrun_customer
  using (supplier_id = (select current_supplier_id())
    and (customer_id is null or customer_id = (select current_customer_id())));
create policy staff_keeps_documents on files as restrictive for delete to dawnrun_staff
  using (customer_id is null);
grant select on files to dawnrun_customer;
grant select, insert, delete on files to dawnrun_staff;
grant select, insert on files to dawnrun_system;

create table categories (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null references suppliers,
  name text not null,
  icon category_icon not null default 'other',
  position integer not null default 0,
  unique (supplier_id, id)
);
create unique index categories_name_key on categories (supplier_id, lower(name));

create table products (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null references suppliers,
  category_id uuid,
  name text not null,
  sku text not null,
  -- The singular noun that quantities count: 'bottle', 'tray', or 'kg' for loose goods.
  unit text not null,
  -- What one unit holds: '2 litre bottle'.
  pack_size text not null default '',
  sold_by_weight boolean not null default false,
  nominal_weight_kg numeric(9, 3) check (nominal_weight_kg > 0),
  vat_rate integer not null default 0 check (vat_rate in (0, 5, 20)),
  description text not null default '',
  -- Null means not stated; an empty array means none.
  allergens text[],
  photo_storage_path text,
  active boolean not null default true,
  check (not sold_by_weight or nominal_weight_kg is not null),
  check (not (sold_by_weight and unit = 'kg') or nominal_weight_kg = 1),
  unique (supplier_id, id),
  foreign key (supplier_id, category_id) references categories (supplier_id, id)
    on delete set null (category_id),
  foreign key (supplier_id, photo_storage_path) references files
);
create unique index products_sku_key on products (supplier_id, lower(sku));

create table price_list_items (
  supplier_id uuid not null,
  price_list_id uuid not null,
  product_id uuid not null,
  unit_price_minor integer not null check (unit_price_minor >= 0),
  primary key (supplier_id, price_list_id, product_id),
  foreign key (supplier_id, price_list_id) references price_lists (supplier_id, id)
    on delete cascade,
  foreign key (supplier_id, product_id) references products (supplier_id, id)
);

create table offers (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null,
  product_id uuid not null,
  price_minor integer not null check (price_minor >= 0),
  starts_on date not null,
  ends_on date not null,
  -- Null means all customers.
  customer_ids uuid[],
  -- The idempotency key of the request that created the offer.
  client_id uuid,
  unique (supplier_id, client_id),
  check (starts_on <= ends_on),
  foreign key (supplier_id, product_id) references products (supplier_id, id)
);
create index offers_by_end_date on offers (supplier_id, ends_on);

call enable_supplier_isolation('categories');
call enable_supplier_isolation('products');
call enable_supplier_isolation('price_list_items');
call enable_supplier_isolation('offers');

create policy customer_reads on categories for select to dawnrun_customer
  using (supplier_id = (select current_supplier_id()));
create policy customer_reads on products for select to dawnrun_customer
  using (supplier_id = (select current_supplier_id()));
create policy customer_reads on price_list_items for select to dawnrun_customer
  using (supplier_id = (select current_supplier_id())
    and price_list_id = (select c.price_list_id from customers c where c.id = current_customer_id()));
create policy customer_reads on offers for select to dawnrun_customer
  using (supplier_id = (select current_supplier_id())
    and (customer_ids is null or (select current_customer_id()) = any (customer_ids)));

grant select on categories, products, price_list_items, offers to dawnrun_customer, dawnrun_system;
grant select, insert, update on products to dawnrun_staff;
grant select, insert, update, delete on categories, price_list_items, offers to dawnrun_staff;
