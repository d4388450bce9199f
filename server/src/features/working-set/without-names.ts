import { isNameField } from '@genba/contract';
import {
  AliasNode,
  IdentifierNode,
  SelectQueryNode,
  type KyselyPlugin,
  type SelectionNode,
} from 'kysely';

function isName({ selection }: SelectionNode): boolean {
  return (
    AliasNode.is(selection) &&
    IdentifierNode.is(selection.alias) &&
    isNameField(selection.alias.name)
  );
}

/** The working set shares its queries with the lists, but sends no names, so it does not fetch them. */
export const withoutNames: KyselyPlugin = {
  transformQuery: ({ node }) =>
    SelectQueryNode.is(node) && node.selections
      ? { ...node, selections: node.selections.filter((selection) => !isName(selection)) }
      : node,
  transformResult: ({ result }) => Promise.resolve(result),
};
