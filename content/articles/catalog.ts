import type {ArticleId} from 'content/articleIds';

export const ARTICLES: Record<ArticleId, {title: string}> = {
  turbulence: {title: 'What is turbulence, really?'},
  intensities: {title: 'How bumpy is bumpy?'},
  fallingFeeling: {title: 'Why does it feel like falling?'},
  wingFlex: {title: 'Why do the wings flex?'},
  jetStreams: {title: 'Why is it bumpy in a clear sky?'},
  mountains: {title: 'Why do mountains make bumps?'},
  warmAir: {title: 'Why are warm days bumpy?'},
  stormAvoidance: {title: 'How do pilots avoid storms?'},
  lightning: {title: 'What if lightning strikes?'},
  engines: {title: 'What if an engine stops?'},
  sounds: {title: 'What was that noise?'},
  seatBeltSign: {title: 'Why is the seat belt sign on?'},
  circling: {title: 'Why aren’t we landing yet?'},
  aircraftAge: {title: 'Is my plane too old?'},
  fearInTheBody: {title: 'Why is my heart racing?'},
  forecastMethod: {title: 'How does this forecast work?'},
};
