import { expect, it } from 'vitest';
import { addEmailBreakPoints } from './lineBreaks';

it('adds break points only inside the email address of a text', () => {
  const text = addEmailBreakPoints('Dr. Ada · a.b@c.example');
  expect(text.split('\u200B')).toEqual(['Dr. Ada · a', '.b', '@c', '.example']);
});
