import {
  AliasNode,
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  IdentifierNode,
  OnNode,
  OperationNodeTransformer,
  OperatorNode,
  ParensNode,
  PrimitiveValueListNode,
  ReferenceNode,
  TableNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  WhereNode,
  type DeleteQueryNode,
  type InsertQueryNode,
  type JoinNode,
  type Kysely,
  type KyselyPlugin,
  type OperationNode,
  type SelectQueryNode,
  type UpdateQueryNode,
} from 'kysely';
import type { CompanyTables, Tables } from '../db/tables';

const COMPANY_COLUMN = ColumnNode.create('companyId');
const EQUALS = OperatorNode.create('=');

/** The name by which a query refers to a table. Null for a subquery, which is filtered inside. */
function nameInQuery(source: OperationNode): TableNode | null {
  if (TableNode.is(source)) return source;
  if (AliasNode.is(source) && TableNode.is(source.node) && IdentifierNode.is(source.alias)) {
    return TableNode.create(source.alias.name);
  }
  return null;
}

class CompanyFilter extends OperationNodeTransformer {
  constructor(private readonly companyId: string) {
    super();
  }

  private narrowed(
    condition: OperationNode | undefined,
    sources: readonly (OperationNode | undefined)[],
  ): OperationNode | undefined {
    let narrowed = condition;
    for (const source of sources) {
      const table = source && nameInQuery(source);
      if (!table) continue;
      const ownRows = BinaryOperationNode.create(
        ReferenceNode.create(COMPANY_COLUMN, table),
        EQUALS,
        ValueNode.create(this.companyId),
      );
      narrowed = narrowed ? AndNode.create(ownRows, ParensNode.create(narrowed)) : ownRows;
    }
    return narrowed;
  }

  private filtered<Query extends { where?: WhereNode }>(
    query: Query,
    sources: readonly (OperationNode | undefined)[],
  ): Query {
    const condition = this.narrowed(query.where?.where, sources);
    return condition ? { ...query, where: WhereNode.create(condition) } : query;
  }

  protected override transformSelectQuery(node: SelectQueryNode): SelectQueryNode {
    return this.filtered(super.transformSelectQuery(node), node.from?.froms ?? []);
  }

  protected override transformUpdateQuery(node: UpdateQueryNode): UpdateQueryNode {
    const sources = [node.table, ...(node.from?.froms ?? [])];
    return this.filtered(super.transformUpdateQuery(node), sources);
  }

  protected override transformDeleteQuery(node: DeleteQueryNode): DeleteQueryNode {
    const sources = [...node.from.froms, ...(node.using?.tables ?? [])];
    return this.filtered(super.transformDeleteQuery(node), sources);
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    if (node.joinType === 'RightJoin' || node.joinType === 'FullJoin') {
      throw new Error('A right or full join would keep rows of other companies');
    }
    const join = super.transformJoin(node);
    const condition = this.narrowed(join.on?.on, [node.table]);
    return condition ? { ...join, on: OnNode.create(condition) } : join;
  }

  protected override transformInsertQuery(node: InsertQueryNode): InsertQueryNode {
    const insert = super.transformInsertQuery(node);
    if (!insert.values || !ValuesNode.is(insert.values)) {
      throw new Error('A scoped insert takes its rows from values()');
    }
    const rows = insert.values.values.map((row) =>
      PrimitiveValueListNode.is(row)
        ? PrimitiveValueListNode.create([this.companyId, ...row.values])
        : ValueListNode.create([ValueNode.create(this.companyId), ...row.values]),
    );
    const columns = [COMPANY_COLUMN, ...(insert.columns ?? [])];
    return { ...insert, columns, values: ValuesNode.create(rows) };
  }

  // Leaves hold no table, and copying them is most of a transform's cost.
  protected override transformReference(node: ReferenceNode): ReferenceNode {
    return node;
  }

  protected override transformTable(node: TableNode): TableNode {
    return node;
  }
}

export type ScopedDb = Kysely<CompanyTables>;

/**
 * A handle that sees and writes one company's rows: every table that a query names is filtered,
 * in joins and subqueries too. A table named inside raw SQL is not, so never name one there.
 */
export function scopeToCompany(db: Kysely<Tables>, companyId: string): ScopedDb {
  const filter = new CompanyFilter(companyId);
  const plugin: KyselyPlugin = {
    transformQuery: ({ node }) => filter.transformNode(node),
    transformResult: ({ result }) => Promise.resolve(result),
  };
  return db.withPlugin(plugin);
}
