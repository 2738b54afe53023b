import { memo, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { IconButton } from './Button';
import { TextField } from './Field';

const SEARCH_DEBOUNCE_MS = 150;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  onSearch(query: string): void;
}

/** Keeps its own text, so that a keystroke redraws nothing but the field. */
export const SearchField = memo(function SearchField({ onSearch, ...props }: SearchFieldProps) {
  const [text, setText] = useState('');
  const searchSoon = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS);
  function change(next: string) {
    setText(next);
    searchSoon(next);
  }
  return (
    <TextField
      hideLabel
      icon="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      value={text}
      onChangeText={change}
      trailing={
        text ? (
          <IconButton icon="close" colour="muted" label="Clear search" onPress={() => change('')} />
        ) : null
      }
      {...props}
    />
  );
});
