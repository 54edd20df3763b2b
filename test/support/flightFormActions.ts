import {PICKER_LABEL} from 'test/support/TestDateTimePicker';
import {enterText, pressButton, pressControl} from 'test/support/userActions';

/** Chooses the airport with the IATA `code` in the field labeled "From" or "To". */
export async function chooseAirport(label, code) {
  await pressButton(label);
  await enterText('City, airport or code', code);
  await pressButton(code);
}

export async function chooseDate(date) {
  await pressControl('radio', 'Other day');
  await enterText(PICKER_LABEL, date);
}

export async function chooseTime(label, time) {
  await pressButton(label);
  await enterText(PICKER_LABEL, time);
}
