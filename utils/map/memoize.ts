/** Computes the result for each object once, and keeps it for as long as the object lives. */
export function memoizeByIdentity<Key extends object, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  const resultByKey = new WeakMap<Key, Result>();
  return key => {
    const result = resultByKey.get(key) ?? computeResult(key);
    resultByKey.set(key, result);
    return result;
  };
}
