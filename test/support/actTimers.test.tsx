import {renderAsync, screen} from '@testing-library/react-native';
import {useEffect, useState} from 'react';
import {Text} from 'react-native';

function DelayedText() {
  const [text, setText] = useState('before');
  useEffect(() => void setTimeout(() => setText('after'), 50), []);
  return <Text>{text}</Text>;
}

test('a timer that sets state between two steps of a test renders without a warning', async () => {
  await renderAsync(<DelayedText />);
  await new Promise(resolve => setTimeout(resolve, 50));

  expect(screen.getByText('after')).toBeOnTheScreen();
});
