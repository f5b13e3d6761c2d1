import { getPhotoFileName, getRemotePath } from './photo-paths';

it('files a photo under its owner, audit and space', () => {
  expect(getRemotePath('owner', { auditId: 'audit', spaceId: 'space', id: 'photo' })).toBe('owner/audit/space/photo.jpg');
});

it.each(['', '..', '../other', 'a/b', 'a\\b', 'a%2Fb', 'a?b', 'a\n'])('rejects the id %j as a path segment', (id) => {
  expect(() => getPhotoFileName(id)).toThrow('path segment');
  expect(() => getRemotePath('owner', { auditId: id, spaceId: 'space', id: 'photo' })).toThrow('path segment');
});
