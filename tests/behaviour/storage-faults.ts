/** Kills the app just before its storage write with index `writeIndex`, counted from this call. */
export function killBeforeWrite(phone, writeIndex) {
  const { storage } = phone.services;
  const { setItem } = storage;
  let writeCount = 0;
  storage.setItem = (key, value) => {
    if (writeCount === writeIndex) phone.killApp();
    else setItem(key, value);
    writeCount += 1;
  };
}
