// Writes times in the viewer's time zone, which the server does not know.
const TIME_FIELDS = {hour: 'numeric', minute: '2-digit'};
const DATE_TIME_FIELDS = {weekday: 'short', month: 'short', day: 'numeric', ...TIME_FIELDS};

function formatInstant(instant, fields, timeZone) {
  return new Date(instant).toLocaleString('en-US', {...fields, timeZone});
}

export function showViewerTimes() {
  for (const element of document.querySelectorAll('.viewer-time')) {
    const {dateTime, dataset} = element;
    const isSameAtAirport = fields =>
      formatInstant(dateTime, fields) === formatInstant(dateTime, fields, dataset.timeZone);
    const fields = isSameAtAirport({day: 'numeric'}) ? TIME_FIELDS : DATE_TIME_FIELDS;
    element.textContent = `${formatInstant(dateTime, fields)} your time`;
    element.hidden = isSameAtAirport(DATE_TIME_FIELDS);
  }
  const updatedAt = document.getElementById('updated-at');
  updatedAt.textContent = `${formatInstant(updatedAt.dateTime, DATE_TIME_FIELDS)} your time`;
}
