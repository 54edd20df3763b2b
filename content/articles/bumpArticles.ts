import type {Article} from 'content/articles/article';

export const BUMP_ARTICLES = {
  turbulence: {
    title: 'What is turbulence, really?',
    takeaway:
      'Turbulence is air moving in swirls, and the wings keep working all the way through it.',
    drawingLabel:
      'Straight lines of air ripple and curl in one patch, then straighten again. A plane has crossed the patch and flies on.',
    sections: [
      {
        heading: 'Air flows like water',
        text: 'Air looks like nothing at all, but it has weight and it moves like a river. Most of the time it glides along evenly. Where it meets a mountain, a rising column of warmth or a faster current, it curls into eddies. A plane crosses those eddies quickly, and each one arrives in the cabin as a bump.',
      },
      {
        heading: 'There are no holes in it',
        text: 'The phrase “air pocket” suggests an empty space with nothing to hold the plane up. No such space exists. Air keeps flowing over the wings through every bump. It simply arrives at changing speeds and angles, so the lift varies from moment to moment.',
      },
      {
        heading: 'What it means to the crew',
        text: 'Pilots meet some turbulence on most working days, and airliners are designed and tested for it. Crews compare notes with planes ahead, and often slow a little or ask for a smoother altitude.',
      },
      {
        heading: 'Where it does matter',
        text: 'Strong bumps can injure people by knocking them off balance or out of a seat. Nearly all passengers who are hurt this way were not wearing a seat belt, which is why crews care so much about it.',
      },
    ],
    relatedIds: ['intensities', 'fallingFeeling', 'wingFlex'],
  },
  intensities: {
    title: 'How bumpy is bumpy?',
    takeaway: 'A drink on your tray is a good gauge: still, rippling, sloshing or spilling.',
    drawingLabel:
      'Four cups on a tray. The drink is level in Smooth, ripples in Light, sloshes in Moderate and spills in Rough.',
    sections: [
      {
        heading: 'Smooth',
        text: 'The cabin feels steady, with perhaps a faint tremble now and then. Your drink barely moves. Most of a typical flight is spent in air like this.',
      },
      {
        heading: 'Light',
        text: 'A jiggle, like a train or a bus on a patched road. There are ripples in your cup. Service usually carries on, and the seat belt sign may or may not come on.',
      },
      {
        heading: 'Moderate',
        text: 'Clear, firm bumps, like a gravel road. Drinks can slosh, loose items can shift, walking is difficult and you feel your belt. The sign will likely be on, and service often pauses. It can feel like a lot from a passenger seat, and it is familiar work for the pilots.',
      },
      {
        heading: 'Rough',
        text: 'Strong bumps that pull you against your belt and can toss loose items. Crews usually stop service and sit down, because anyone who is unbelted can be injured. Rough air is uncommon, and pilots generally change altitude or course to spend as little time in it as they can.',
      },
      {
        heading: 'Your flight’s rating',
        text: 'Lullwing rates a flight by its bumpiest stretch, however short. A Moderate flight can be smooth for hours and moderate for minutes, so the duration beside the rating matters as much as the word.',
      },
    ],
    relatedIds: ['seatBeltSign', 'forecastMethod', 'fallingFeeling'],
  },
  fallingFeeling: {
    title: 'Why does it feel like falling?',
    takeaway:
      'Your body senses changes in motion rather than distance, so a small dip can feel like a long way down.',
    drawingLabel:
      'Two paths. A dotted one dips deeply, showing how a bump feels. The plane’s real path, above it, stays almost level.',
    sections: [
      {
        heading: 'Your body has no altimeter',
        text: 'Tiny sensors in your inner ear notice when motion changes. They are very good at reporting that something just happened, and poor at saying how far you moved. It is why an elevator gives you a flutter as it starts down, when it has hardly left the floor.',
      },
      {
        heading: 'Your eyes can’t help',
        text: 'In a car you see the dip in the road and your brain sizes it up. In a cabin everything moves along with you, so imagination fills in the distance. A frightened imagination is generous.',
      },
      {
        heading: 'What the pilots see',
        text: 'Everyday bumps barely register on the altimeter. The plane stays close to its cruising altitude, miles above the ground, usually with the autopilot still flying. Rough air can move it more. A sharp bump can lift someone who is unbelted because it is sudden, even when the distance is small.',
      },
      {
        heading: 'Just after takeoff',
        text: 'The same feeling often comes early in the climb, when the pilots ease the engines back and lower the nose a little. The plane is typically still going up, only less steeply, and your inner ear reads that as sinking.',
      },
    ],
    relatedIds: ['fearInTheBody', 'sounds', 'turbulence'],
  },
} satisfies Record<string, Article>;
