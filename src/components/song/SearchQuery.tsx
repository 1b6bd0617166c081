import { createContext, type ReactNode, use } from 'react';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { RepertoireSearchField } from './RepertoireSearchField';

/** A context instead of a prop, so that a keystroke does not re-render the screen's frame. */
export const SearchQueryContext = createContext('');

interface SearchQueryFieldProps {
  onChangeQuery(query: string): void;
}

/** Edits the query of `SearchQueryContext`. Android's back button clears it. */
export function SearchQueryField({ onChangeQuery }: SearchQueryFieldProps): ReactNode {
  const query = use(SearchQueryContext);
  useAndroidBack(() => onChangeQuery(''), query !== '');
  return <RepertoireSearchField query={query} onChangeQuery={onChangeQuery} />;
}
