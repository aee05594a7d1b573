import {parseAmount, parsePercent} from '@tillwell/core';
import {useLocalization} from 'localization';
import {useState} from 'react';
import {TextField} from './TextField';

/**
 * Reports a number, null for an empty field, or NaN for text that `parse`
 * refuses, which every schema rejects. The typed text stays as it is.
 */
function NumberField({value = null, onChange, parse, format, ...props}) {
  const [draft, setDraft] = useState(null);
  const formattedValue =
    value === null || Number.isNaN(value) ? '' : format(value);

  function changeText(text) {
    const parsedValue = text.trim() === '' ? null : parse(text) ?? NaN;
    setDraft({text, value: parsedValue});
    onChange(parsedValue);
  }

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      value={
        draft && Object.is(draft.value, value) ? draft.text : formattedValue
      }
      onChange={changeText}
      {...props}
    />
  );
}

/** `value` is in minor units. */
export function MoneyField(props) {
  const {exponent, currencySymbol, formatAmountInput} = useLocalization();
  return (
    <NumberField
      unit={currencySymbol}
      parse={text => parseAmount(text, exponent)}
      format={formatAmountInput}
      {...props}
    />
  );
}

export function PercentField(props) {
  const {formatNumber} = useLocalization();
  return (
    <NumberField
      unit="%"
      parse={parsePercent}
      format={formatNumber}
      {...props}
    />
  );
}

function parseInteger(text) {
  return /^\s*-?\d{1,15}\s*$/.test(text) ? Number(text) : null;
}

/** `isSigned` shows a keyboard with a minus key. */
export function IntegerField({isSigned, ...props}) {
  const keyboardProps = isSigned
    ? {inputMode: undefined, keyboardType: 'numbers-and-punctuation'}
    : {inputMode: 'numeric'};
  return (
    <NumberField
      parse={parseInteger}
      format={String}
      {...keyboardProps}
      {...props}
    />
  );
}
