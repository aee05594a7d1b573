import {waitForAssertion} from './waitFor';

/** Resolves with the first entry of a stand-in's record, such as `share.sharedFiles`, once it has one. */
export function waitForPlatformRecord(page, member, recordName) {
  return waitForAssertion(async () => {
    const [entry] = await page.evaluate(
      path => window.tillwell.services.platform[path.member][path.recordName],
      {member, recordName},
    );
    expect(entry).toBeDefined();
    return entry;
  });
}
