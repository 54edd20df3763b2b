import type {Article} from 'content/articles/article';

export const AIRCRAFT_ARTICLES = {
  wingFlex: {
    title: 'Why do the wings flex?',
    takeaway: 'Wings are made to bend, and their bending softens the bumps before they reach you.',
    drawingLabel:
      'A plane from the front. Its wings curve up slightly in flight. A dotted outline shows them bent far higher in a ground test.',
    sections: [
      {
        heading: 'Suspension for the sky',
        text: 'A tree branch sways in a gust and springs back. A car’s springs soak up a pothole. A wing works the same way: by giving a little, it spreads out a sudden push. A perfectly stiff wing would be much heavier, and would pass more of each bump to your seat.',
      },
      {
        heading: 'What you see from the window',
        text: 'The tips rise during takeoff as the wings take the plane’s weight, and they stay curved for the whole flight. In bumpy air they nod, and the engines may sway a little on their mounts. Small panels along the back edge flick up and down to keep the plane level. All of that is by design.',
      },
      {
        heading: 'Tested far beyond that',
        text: 'Engineers work out the greatest load that a plane is expected to meet in its working life. The rules then require the structure to hold one and a half times that load. In one such ground test, the wings of a Boeing 787 were pulled upward by about 25 feet (7.6 meters). The nodding you see in everyday bumps is a small part of that range.',
      },
    ],
    relatedIds: ['turbulence', 'aircraftAge', 'engines'],
  },
  engines: {
    title: 'What if an engine stops?',
    takeaway: 'Airliners are designed to climb, cruise and land with one engine stopped.',
    drawingLabel:
      'From above, a plane with one engine running and one stopped follows a steady path to a nearby runway.',
    sections: [
      {
        heading: 'One is enough',
        text: 'It is rare for a jet engine to stop in flight, and every flight is planned as though one might. Before takeoff, the pilots confirm that the plane could either stop on the runway or climb away on the remaining power. They rehearse it regularly in simulators.',
      },
      {
        heading: 'What the crew would do',
        text: 'Each engine has its own controls and fuel feed, and the plane has backup sources of electricity. With one shut down, pilots usually settle at a lower altitude and land at a suitable airport nearby. Ocean routes are planned to stay within reach of an airport. Many twin-engine jets are approved to fly for three hours or more on one engine to get there.',
      },
      {
        heading: 'Wings do the lifting',
        text: 'Engines push the plane forward, and the air moving over the wings holds it up. Even with no push at all, an airliner glides. Much of an ordinary descent is flown with the engines idling.',
      },
      {
        heading: 'When they go quiet',
        text: 'The sound often softens soon after takeoff, at the top of the climb and as the descent begins. That is the pilots asking for less power, like easing off the pedal at the top of a hill.',
      },
    ],
    relatedIds: ['sounds', 'wingFlex', 'aircraftAge'],
  },
  aircraftAge: {
    title: 'Is my plane too old?',
    takeaway:
      'A plane’s upkeep says far more than its age, and that upkeep follows a required schedule.',
    drawingLabel:
      'A plane in a hangar, above three rows of marks: many small checks before flights, regular overnight checks and an occasional deep overhaul.',
    sections: [
      {
        heading: 'Built for decades',
        text: 'An age that would be old for a car can be ordinary for a plane. Airliners are designed for decades of daily work. Engineers count their lives mostly in flights and flying hours, and inspections come due by those counts as well as by the calendar.',
      },
      {
        heading: 'Checks within checks',
        text: 'Before each flight, someone walks around the plane and looks it over. Mechanics do longer checks at regular intervals, often overnight. Every several years the plane spends weeks in a hangar, where seats, floors and panels come out so that the structure underneath can be examined. Older planes get additional inspections.',
      },
      {
        heading: 'Younger than its birthday',
        text: 'Engines, landing gear, brakes and many other parts are overhauled or replaced along the way, so much of an older plane is newer than the date it was built. When a weakness turns up in one aircraft, regulators can order a fix for every plane of that type.',
      },
      {
        heading: 'About that worn armrest',
        text: 'Cabins are refreshed on a separate schedule, so a scuffed seat or a rattling bin tells you little about the machinery. Airlines usually retire planes because newer ones cost less to fuel and maintain.',
      },
    ],
    relatedIds: ['engines', 'wingFlex', 'sounds'],
  },
} satisfies Record<string, Article>;
