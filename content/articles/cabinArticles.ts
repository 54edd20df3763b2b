import type {Article} from 'content/articles/article';

export const CABIN_ARTICLES = {
  sounds: {
    title: 'What was that noise?',
    takeaway:
      'Most thuds and whirs are wheels and wing flaps moving, in much the same order on every flight.',
    drawingLabel:
      'A plane with its sounds marked: a chime in the cabin, a whir at the wing flaps, a hum at the engine and a thud at the wheels.',
    sections: [
      {
        heading: 'Before takeoff',
        text: 'Thumps below the floor are bags and cargo doors. The air vents often go quiet while the engines start, and the lights may blink as the power switches over. On some Airbus planes, a hydraulic pump sounds remarkably like a barking dog.',
      },
      {
        heading: 'Takeoff and climb',
        text: 'The engines rise to a roar, and the wheels may drum over lights set into the runway. Just after liftoff comes a rumble and a thud as the wheels fold away. Soon the engines usually soften, as the pilots change from takeoff power to climb power. A long whir is the flaps sliding back into the wings.',
      },
      {
        heading: 'Along the way',
        text: 'Chimes are the cabin’s doorbell and telephone. They mark a call button, the seat belt sign or one crew member calling another.',
      },
      {
        heading: 'Descent and landing',
        text: 'The engines hush as the descent begins. Panels may rise on the wings to slow the plane, with a low shudder. The flaps whir out in stages, then the wheels come down with a clunk and a rush of wind. After touchdown there is often one last roar, as the engines direct air forward to help the brakes.',
      },
    ],
    relatedIds: ['engines', 'fallingFeeling', 'circling'],
  },
  seatBeltSign: {
    title: 'Why is the seat belt sign on?',
    takeaway:
      'The sign means that the pilots want everyone seated, often for bumps that are only possible.',
    drawingLabel:
      'A lit seat belt sign above a flight path. The sign comes on before a short bumpy patch and stays on until after it.',
    sections: [
      {
        heading: 'Usually a precaution',
        text: 'Pilots switch the sign on for every takeoff and landing, and whenever bumps seem likely. The cue might be a forecast, a cloud ahead or a word from another crew. It tends to come on early and go off late, and sometimes the bumps never arrive. Habits differ between airlines, so the sign says little about how strong they will be.',
      },
      {
        heading: 'Why the belt matters',
        text: 'Turbulence can injure people. In a sharp bump, anyone who is unbelted can be lifted from a seat or knocked off their feet. US investigators found that nearly all passengers seriously hurt by turbulence were not wearing a seat belt. With the belt fastened, you and the seat move together. Some bumps give no warning, so airlines ask that it stay on whenever you are seated.',
      },
      {
        heading: 'When the crew sits down',
        text: 'Hearing “flight attendants, take your seats” can make your stomach tighten. Flight attendants work on their feet beside heavy carts and hot drinks, so they are the people most often hurt by bumps. The announcement gives them the same protection that you have. It usually means that bumps are expected, or that takeoff or landing is near.',
      },
    ],
    relatedIds: ['intensities', 'jetStreams', 'fearInTheBody'],
  },
  circling: {
    title: 'Why aren’t we landing yet?',
    takeaway:
      'Circling is a line for the runway, and a second approach is a well-rehearsed way to start the landing over.',
    drawingLabel:
      'Planes wait in oval loops, each at its own height. Below them, a path nears the runway and climbs away for a second approach.',
    sections: [
      {
        heading: 'Waiting in line',
        text: 'A plane cannot pull over, so when an airport is busy or a shower is passing, it waits by flying a neat oval. Controllers give each plane its own level, at least 1,000 feet (300 meters) from the next, and call them in one by one. You feel a long turn, a straight stretch and another turn.',
      },
      {
        heading: 'What about fuel?',
        text: 'Flights carry fuel for the trip, for expected delays, for reaching another airport when one is required, and a reserve on top. The pilots work out how long they can wait. If the wait looks longer than that, they usually head for the other airport.',
      },
      {
        heading: 'Going around',
        text: 'Now and then, close to the runway, the engines surge and the plane climbs again. Perhaps the plane ahead was slow to turn off, or a gust left the approach a little fast. Pilots are trained to start over whenever a landing is not shaping up just right, and they plan for it before every approach.',
      },
      {
        heading: 'Why nobody says anything',
        text: 'The next few minutes are busy ones, and flying comes before announcements. An explanation usually follows once the plane is level and on its way back around.',
      },
    ],
    relatedIds: ['stormAvoidance', 'sounds', 'engines'],
  },
  fearInTheBody: {
    title: 'Why is my heart racing?',
    takeaway:
      'Fear is your body’s alarm doing its job too well, and it rises and passes like a wave.',
    drawingLabel:
      'A wave of fear builds, peaks and slowly eases. Under it, a heartbeat quickens and then slows again.',
    sections: [
      {
        heading: 'A sensitive alarm',
        text: 'Part of your brain watches for trouble and reacts before you can think. Odd motion, strange sounds and a closed door are plenty to trigger it. Like a car alarm set off by a passing truck, it sounds at full volume whatever the cause. How frightened you feel is not a measure of how the flight is going.',
      },
      {
        heading: 'What adrenaline does',
        text: 'Your heart speeds up to supply your muscles. Your palms sweat and your stomach flutters. Quick breathing can make you lightheaded or set your fingers tingling. It is a body getting ready to run, with nowhere to go but a seat.',
      },
      {
        heading: 'The wave passes',
        text: 'A surge of fear tends to peak within minutes and then ease, even if you do nothing. Your heart naturally slows a little each time you breathe out, which is one reason slow breathing helps many people. Others find it steadying to name what they can see, or to tell a flight attendant.',
      },
      {
        heading: 'You have company',
        text: 'Fear of flying is common, and it often responds well to cognitive behavioral therapy. Crews are also trained to help with chest pain, or any symptom that feels new or different, and they would want to know.',
      },
    ],
    relatedIds: ['fallingFeeling', 'turbulence', 'sounds'],
  },
} satisfies Record<string, Article>;
