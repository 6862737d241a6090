import type { Compilable, CompiledQuery, Kysely } from 'kysely';
import type { DB } from './tables.generated.js';

class Placeholder {
  constructor(readonly argumentIndex: number) {}
}

/**
 * A statement that is built and compiled once, for hot paths where Kysely's builder is a large
 * share of the CPU time. `buildQuery` receives placeholders: it may bind its arguments as values,
 * but must not read or branch on them.
 */
export class ReusableQuery<Arguments extends (string | string[])[], Row> {
  private compiledQuery?: CompiledQuery<Row>;

  constructor(
    private readonly buildQuery: (...values: Arguments) => Compilable<Row>,
  ) {}

  async execute(executor: Kysely<DB>, ...values: Arguments): Promise<Row[]> {
    this.compiledQuery ??= this.compileQuery(values.length);
    const parameters = this.compiledQuery.parameters.map(parameter =>
      parameter instanceof Placeholder
        ? values[parameter.argumentIndex]
        : parameter,
    );
    const { rows } = await executor.executeQuery<Row>({
      ...this.compiledQuery,
      parameters,
    });
    return rows;
  }

  private compileQuery(argumentCount: number): CompiledQuery<Row> {
    const placeholders: unknown[] = Array.from(
      { length: argumentCount },
      (_, index) => new Placeholder(index),
    );
    return this.buildQuery(...(placeholders as Arguments)).compile();
  }
}
