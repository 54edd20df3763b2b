import type {Article} from 'content/articles/article';

export const WEATHER_ARTICLES = {
  jetStreams: {
    title: 'Why is it bumpy in a clear sky?',
    takeaway:
      'Jet streams are fast rivers of wind, and the air ripples where they slide past slower air.',
    drawingLabel:
      'A plane rides inside a wide band of fast wind. Small swirls line both edges, where the band meets slower air.',
    sections: [
      {
        heading: 'Rivers in the sky',
        text: 'High up, where cold air from the poles meets warmer air, the wind gathers into long, narrow bands called jet streams. They flow mostly from west to east, near the height where airliners cruise, and can exceed 100 miles per hour (160 kilometers per hour). They tend to be strongest in winter.',
      },
      {
        heading: 'Speed alone is smooth',
        text: 'A steady wind simply carries the plane along, like a moving walkway. Airlines seek out jet streams for the push, which is why an eastbound trip is often shorter than the same trip going west.',
      },
      {
        heading: 'The bumps live at the edges',
        text: 'Where fast air slides past slower air, the boundary can roll into waves and swirls, like water along a riverbank. There is often no cloud to show it. Pilots call this clear-air turbulence, and it often feels like a steady jiggle, though it can be stronger.',
      },
      {
        heading: 'What crews usually do',
        text: 'Weather radar cannot see clear air, so pilots rely on forecasts and on reports from planes ahead. The bumpy layers are often shallow, and a modest climb or descent may find a calmer one. These bumps can arrive unannounced, which is why airlines ask that belts stay fastened while you are seated.',
      },
    ],
    relatedIds: ['turbulence', 'seatBeltSign', 'forecastMethod'],
  },
  mountains: {
    title: 'Why do mountains make bumps?',
    takeaway:
      'Wind flowing over a mountain range makes waves in the air, like a stream running over a rock.',
    drawingLabel:
      'Wind rises over a mountain and carries on in waves that fade with distance. A plane crosses high above the peak.',
    sections: [
      {
        heading: 'A rock in a stream',
        text: 'Water lifts as it passes over a rock, then ripples for a while downstream. Air does the same. When a strong wind blows across a range such as the Rockies, the Alps or the Andes, it rises over the ridge, sinks behind it and keeps bobbing.',
      },
      {
        heading: 'Why you feel it so high',
        text: 'These mountain waves travel upward as well as onward. They can reach cruising altitude and stretch far beyond the range, so you may feel them with flat land out the window. Feeling them does not mean that the peaks are close.',
      },
      {
        heading: 'How it feels',
        text: 'Often it is a slow sway, like a boat on a lake. The engines may grow louder and softer as they hold a steady speed. Where a wave curls over, the bumps are sharper and sometimes strong, and the seat belt sign will likely be on.',
      },
      {
        heading: 'What crews usually do',
        text: 'Mountains stay where they are, so the places that make waves are well known. Flight planners watch the wind across them, and pilots may pick another altitude or crossing point. The waves fade as the range slips behind you.',
      },
    ],
    relatedIds: ['wingFlex', 'fallingFeeling', 'intensities'],
  },
  warmAir: {
    title: 'Why are warm days bumpy?',
    takeaway:
      'Sun-warmed ground sends up bubbles of air, and planes pass through them early in the climb and late in the descent.',
    drawingLabel:
      'Warm air rises from sunny fields up to small clouds. A climbing plane’s path wiggles below the clouds and is smooth above them.',
    sections: [
      {
        heading: 'A gentle simmer',
        text: 'The sun heats the ground unevenly. A parking lot or a dry field warms faster than a forest or a lake. Air over the warm spots floats upward in columns called thermals, and cooler air settles between them, much like water starting to simmer. Hawks and gliders circle in the same columns for a free lift.',
      },
      {
        heading: 'How it feels',
        text: 'A plane crosses rising and settling air in quick turns, so the cabin gets short, busy bumps, like a bus on cobblestones. Small puffy clouds often mark the tops of thermals, and each may bring a nudge as you pass through.',
      },
      {
        heading: 'It has a ceiling',
        text: 'On a fair day, thermals stay in the lowest layer of the sky, far below cruising altitude. A departing jet usually climbs out of that layer within minutes, and the ride can turn smooth all at once. You may meet it again before landing.',
      },
      {
        heading: 'It keeps hours',
        text: 'Thermals build through the morning, peak in the afternoon and fade toward sunset. That is one reason early flights often have a calmer climb.',
      },
    ],
    relatedIds: ['sounds', 'intensities', 'stormAvoidance'],
  },
  stormAvoidance: {
    title: 'Will we fly into a storm?',
    takeaway: 'Pilots can see thunderstorms on radar from far away, and they route around them.',
    drawingLabel:
      'From above, a dotted direct route crosses a storm. The plane sees the storm with its radar, and its own route curves around it.',
    sections: [
      {
        heading: 'Before you board',
        text: 'Thunderstorms hold powerful currents and hail, so airlines plan around them. The route is checked against the latest forecasts, and extra fuel is loaded when detours look likely. A storm near the direct route in Lullwing may be much farther from the route that your crew actually flies.',
      },
      {
        heading: 'In the air',
        text: 'A radar in the plane’s nose shows where the heavy rain is, by day or night, even from inside a cloud. Controllers and other crews add what they can see. US guidance for pilots is to stay at least 20 miles (32 kilometers) from the strongest storms. They may pass closer to smaller ones.',
      },
      {
        heading: 'What you might notice',
        text: 'A detour usually feels like a few unhurried turns. The air near storms can be bumpy, so the seat belt sign often comes on, and you may pass through ordinary cloud or rain. At night, lightning is visible from a long way off, and its distance is hard to judge.',
      },
      {
        heading: 'At the airport',
        text: 'When a storm sits over the runway, departures usually wait, and arrivals circle or go to another airport. A weather delay is tiresome, and it is also this plan at work.',
      },
    ],
    relatedIds: ['lightning', 'circling', 'forecastMethod'],
  },
  lightning: {
    title: 'What if lightning strikes?',
    takeaway:
      'Airliners are built to carry lightning along their outer skin and back out into the air.',
    drawingLabel:
      'Lightning touches a plane’s nose, travels around the outside of the cabin and leaves from the tail.',
    sections: [
      {
        heading: 'Designers expect it',
        text: 'On average, an airliner meets lightning roughly once a year. That makes it rare for any one passenger and familiar to every airline. A new design has to show that it can cope with lightning before it is approved to carry people.',
      },
      {
        heading: 'Around you, not through you',
        text: 'Electricity favors the easiest path, and the plane offers one. The current usually enters at a tip, such as the nose, runs along the metal skin and leaves from another tip, such as the tail. Planes made of carbon fiber have a fine metal mesh built in for the same job. Fuel tanks and electronics have their own protection.',
      },
      {
        heading: 'What you might notice',
        text: 'There can be a bright flash and a loud bang, and the lights may flicker. It is startling, and over almost before you have noticed it. Sometimes passengers notice nothing. A flash that repeats in an even rhythm is usually the plane’s own wingtip light reflecting off cloud.',
      },
      {
        heading: 'What happens next',
        text: 'The pilots check their systems, and usually carry on. Sometimes they land early as a precaution. Mechanics then inspect the plane, and what they find is typically a few small marks on the skin.',
      },
    ],
    relatedIds: ['stormAvoidance', 'aircraftAge', 'engines'],
  },
  forecastMethod: {
    title: 'Can I trust this forecast?',
    takeaway:
      'Lullwing estimates where bumps are likely from a global weather model, and the real flight can be calmer or bumpier.',
    drawingLabel:
      'A route crosses a grid of weather squares. Points along it take the color of the air they pass through, and join into a strip from takeoff to landing.',
    sections: [
      {
        heading: 'It starts with the whole sky',
        text: 'The US National Weather Service runs a computer model of the atmosphere four times a day. It predicts wind, temperature and rain around the world, at many heights. Airlines plan flights with the same kind of model.',
      },
      {
        heading: 'Then it follows your flight',
        text: 'Lullwing traces the direct route between your airports and checks a point every 50 kilometers (31 miles), at an estimate of the height and time that you will pass it. It looks for changing winds, wind over mountains, rising warm air and thunderstorms. Neighboring points that match become one stretch, and recent pilot reports are shown for comparison. The forecast opens 36 hours before departure and updates with each new model run.',
      },
      {
        heading: 'What it cannot know',
        text: 'A single bump is far smaller than anything a global model can see, so Lullwing finds the conditions that tend to make bumps. Real routes bend, and pilots change altitude to find calmer air. A forecast storm can form some way off, or not at all. We have not measured how often these forecasts match real flights.',
      },
      {
        heading: 'Reading it fairly',
        text: 'Bumps that were not forecast are ordinary: the model can miss a patch. Where there is no data, Lullwing says so rather than calling it smooth. Your crew has radar and live reports, so their word comes first.',
      },
    ],
    relatedIds: ['intensities', 'jetStreams', 'stormAvoidance'],
  },
} satisfies Record<string, Article>;
