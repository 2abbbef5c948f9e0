import { expect, test } from 'vitest';
import english from '../../core/locales/en/faq.json';
import chinese from '../../core/locales/zh/faq.json';
import { searchFaq } from '../../src/features/support/faq-search';

test.each([
  [english, 'how do i cancle my order', /cancel/],
  [chinese, '怎么取消订单', /取消/],
  [chinese, '配送费多少钱', /配送费/],
])('a question typed whole finds its answer first (%#)', (faq, typed, question) => {
  expect(searchFaq(Object.values(faq.items), typed)[0].question).toMatch(question);
});
