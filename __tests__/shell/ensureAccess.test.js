import {ensureAccess} from '../../src/permissions/ensureAccess';
import {createFakeDevice} from '../support/fakeDevice';

test.each`
  standing         | reply        | asks | allowed
  ${'granted'}     | ${'blocked'} | ${0} | ${true}
  ${'limited'}     | ${'blocked'} | ${0} | ${true}
  ${'denied'}      | ${'granted'} | ${1} | ${true}
  ${'denied'}      | ${'denied'}  | ${1} | ${false}
  ${'blocked'}     | ${'granted'} | ${0} | ${false}
  ${'unavailable'} | ${'granted'} | ${0} | ${false}
`(
  '$standing, then $reply, gives $allowed',
  async ({standing, reply, asks, allowed}) => {
    const {permissions} = createFakeDevice({
      permissions: {gallery: standing},
      replies: {gallery: reply},
    });
    expect(await ensureAccess(permissions, 'gallery')).toBe(allowed);
    expect(permissions.request).toHaveBeenCalledTimes(asks);
  },
);
