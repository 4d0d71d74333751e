export function createMultistatus(sizeBytes: number) {
  return `<multistatus xmlns="DAV:"><response><href>/</href><propstat><prop><getcontentlength>${sizeBytes}</getcontentlength></prop></propstat></response></multistatus>`;
}
