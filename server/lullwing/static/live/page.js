// Keeps the page current. The socket only says when to reload; the server renders all content.
import {io} from './vendor/socket.io.esm.min.js';
import {showViewerTimes} from './viewerTimes.js';

const NOT_FOUND_STATUS = 404;

const connection = document.getElementById('connection');
const refreshIntervalMs = document.getElementById('content').dataset.refreshSeconds * 1000;
const token = location.pathname.split('/').pop();
const socket = io('/live', {transports: ['websocket'], auth: {token}});
// The timer moves an estimated position, and finds an expired link or a missed event.
const refreshTimer = setInterval(refreshVisiblePage, refreshIntervalMs);
let requestController = new AbortController();

function showConnection(isConnected) {
  connection.textContent = isConnected ? 'Updates automatically' : 'Reconnecting…';
  connection.classList.toggle('connected', isConnected);
  connection.hidden = false;
}

/** Returns null when the request fails or a newer one replaces it. */
async function fetchPage() {
  requestController.abort();
  requestController = new AbortController();
  const query = new URLSearchParams({map: document.getElementById('land').dataset.mapKey});
  try {
    const response = await fetch(`?${query}`, {signal: requestController.signal});
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const isAvailable = response.status !== NOT_FOUND_STATUS;
    return page.querySelector('main#content') && {page, isAvailable};
  } catch {
    return null;
  }
}

function replaceContent(page) {
  // The server omits the land path that this page already has.
  page.querySelector('#land:not([d])')?.replaceWith(document.getElementById('land'));
  document.getElementById('content').replaceWith(page.getElementById('content'));
  if (document.title !== page.title) {
    document.title = page.title;
    document.getElementById('announcement').textContent = document.querySelector('h1').textContent;
  }
}

function stopUpdates() {
  clearInterval(refreshTimer);
  document.removeEventListener('visibilitychange', refreshVisiblePage);
  socket.off().disconnect();
  connection.hidden = true;
}

async function refreshPage() {
  const result = await fetchPage();
  if (!result) {
    return;
  }
  replaceContent(result.page);
  if (result.isAvailable) {
    showViewerTimes();
  } else {
    stopUpdates();
  }
}

function refreshVisiblePage() {
  if (document.hidden) {
    return;
  }
  if (!socket.active) {
    socket.connect();
  }
  refreshPage();
}

socket.on('connect', () => {
  showConnection(true);
  refreshPage();
});
socket.on('connect_error', () => {
  showConnection(false);
  const isRefused = !socket.active;
  if (isRefused) {
    refreshPage();
  }
});
socket.on('disconnect', () => showConnection(false));
socket.on('flightChanged', refreshPage);
document.addEventListener('visibilitychange', refreshVisiblePage);
showViewerTimes();
