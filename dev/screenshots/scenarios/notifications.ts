import type {LegInput} from 'dev/devServer';
import {SAMPLE_DATE, SAMPLE_LEG} from 'dev/sampleLegs';
import type {Scenario} from 'dev/screenshots/previewDriver';

const MANUAL_LEG: LegInput = {
  kind: 'manual',
  origin: 'SFO',
  destination: 'JFK',
  schedule: {date: SAMPLE_DATE, departureTime: '11:10', arrivalTime: '19:35'},
};

export const SCENARIOS: Record<string, Scenario> = {
  preview: async driver => {
    await driver.signInUser();
    const {flight} = await driver.addFlight(SAMPLE_LEG);
    await driver.openPath(`flights/${flight.id}/added`);
    await driver.waitForText('Preflight report');
    await driver.captureScreen('notifications-preview');
    await driver.page.evaluate(() => void (window.fakes.push.promptAnswer = 'denied'));
    await driver.pressButton('Allow');
    await driver.captureScreen('notifications-refused');
    await driver.pressButton('Continue');
    await driver.pressButton(/^More$/);
    await driver.pressButton('Edit notifications');
    await driver.captureWholePage('notifications-edit-refused');
  },
  inexactAlarms: async driver => {
    await driver.signInUser();
    const {flight} = await driver.addFlight(SAMPLE_LEG);
    await driver.openPath(`flights/${flight.id}/added`);
    await driver.page.evaluate(() => void (window.fakes.push.hasAlarmPermission = false));
    await driver.pressButton('Allow');
    await driver.waitForText('Get them on time');
    await driver.captureScreen('notifications-inexact-alarms');
  },
  manual: async driver => {
    await driver.signInUser();
    const notificationToggles = {preflight: true, reminder: false, landed: true, alert: true};
    await driver.server.sendRequest('PATCH', '/account', {notificationToggles}, driver.token);
    const {flight} = await driver.addFlight(MANUAL_LEG);
    await driver.openPath(`flights/${flight.id}/added`);
    await driver.waitForText('Off in Settings');
    await driver.page.evaluate(() => window.fakes.network.setOnline(false));
    await driver.pressButton('Allow');
    await driver.captureScreen('notifications-manual-offline');
  },
  pro: async driver => {
    await driver.signInUser('lifetime');
    const {flight} = await driver.addFlight(SAMPLE_LEG);
    const path = `flights/${flight.id}`;
    await driver.server.sendRequest('PATCH', `/${path}`, {notifyEnabled: true}, driver.token);
    await driver.setTime('2027-07-15T16:50:00Z');
    await driver.server.sendControl('periodic-tasks');
    await driver.openPath(`${path}/notifications`);
    await driver.waitForText('Sent');
    await driver.captureWholePage('notifications-edit-new-phone');
    await driver.setTime('2027-07-16T01:30:00Z');
    await driver.server.sendControl('periodic-tasks');
    await driver.page.evaluate(() => window.fakes.clock.setTime(Date.parse('2027-07-16T01:30Z')));
    await driver.waitForText('Time has passed');
    await driver.openPath(`${path}/added`);
    await driver.waitForText('Nothing to send');
    await driver.captureScreen('notifications-landed');
  },
};
