import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { DateField } from './DateField';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));

function Birthday() {
  const [value, setValue] = useState('');
  return <DateField label="Birthday" value={value} onChangeText={setValue} />;
}

test('typed digits gain slashes, and the date is read back in words', async () => {
  render(<Birthday />);
  await userEvent.type(screen.getByDisplayValue(''), '06112025');
  expect(screen.getByDisplayValue('06/11/2025')).toBeTruthy();
  expect(screen.getByText('6 November 2025')).toBeTruthy();
}, 30_000);

test('a pasted date is left as it came', () => {
  render(<Birthday />);
  fireEvent.changeText(screen.getByDisplayValue(''), '6/1/2025');
  expect(screen.getByDisplayValue('6/1/2025')).toBeTruthy();
  expect(screen.getByText('6 January 2025')).toBeTruthy();
});
