import {renderAsync, screen} from '@testing-library/react-native';
import {ArticleDrawing} from 'components/learn/ArticleDrawing';
import {ARTICLES} from 'content/articles/catalog';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {pressButton} from 'test/support/userActions';

jest.useFakeTimers();

test('a card on the Learn tab opens its article', async () => {
  await startWithStubApi('learn');

  await pressButton(/What was that noise/);

  expect(await screen.findByRole('heading', {name: 'What was that noise?'})).toBeOnTheScreen();
});

test('an article shows its takeaway, its sections and the disclaimer', async () => {
  const {takeaway, sections} = ARTICLES.mountains;

  await startWithStubApi('learn/mountains');

  expect(await screen.findByText(takeaway)).toBeOnTheScreen();
  sections.forEach(({text}) => expect(screen.getByText(text)).toBeOnTheScreen());
  expect(screen.getByText(/^Information only/)).toBeOnTheScreen();
});

test('Back returns from a related article to the previous one', async () => {
  await startWithStubApi('learn/mountains');

  await pressButton(/Why do the wings flex/);
  await screen.findByRole('heading', {name: ARTICLES.wingFlex.title});
  await pressButton('Back');

  expect(await screen.findByRole('heading', {name: ARTICLES.mountains.title})).toBeOnTheScreen();
});

test('an article starts a breathing session with one press', async () => {
  await startWithStubApi('learn/fearInTheBody');

  await pressButton('Breathe with me');

  expect(await screen.findByRole('button', {name: 'Pause'})).toBeOnTheScreen();
});

test('a link with an unknown article id leads to the Learn tab', async () => {
  await startWithStubApi('learn/unknown');

  await screen.findByRole('heading', {name: 'We couldn’t find that answer'});
  await pressButton('See all answers');

  expect(await screen.findByRole('heading', {name: 'The bumps'})).toBeOnTheScreen();
});

describe.each(Object.entries(ARTICLES))('the %s drawing', (articleId, {drawingLabel}) => {
  beforeEach(() => renderAsync(<ArticleDrawing articleId={articleId} />));

  test('has a spoken label', () => {
    expect(screen.getByRole('img', {name: drawingLabel})).toBeOnTheScreen();
  });

  test('has only finite coordinates', () => {
    expect(JSON.stringify(screen.toJSON())).not.toMatch(/NaN|Infinity/);
  });
});
