import {expectHidden, expectText} from '../waitFor';

export function createReceiptPage(page) {
  const paper = page.getByTestId('receipt');
  const clickButton = (name, scope = page) =>
    scope.getByRole('button', {name, exact: true}).click();

  return {
    paper,
    expectChange: amount =>
      expectText(page.getByTestId('receipt-change'), amount),
    expectLine: text => expectText(paper, text),
    print: () => clickButton('Print'),
    email: () => clickButton('Email'),
    share: () => clickButton('Share'),
    /** Accepts the offer that follows Print when no printer is set up. */
    shareInstead: () => clickButton('Share', page.getByRole('dialog')),
    async finish() {
      await clickButton('Done');
      await expectHidden(paper);
    },
  };
}
