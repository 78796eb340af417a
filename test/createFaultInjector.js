/**
 * @typedef {object} Fault
 * @property {number} callIndex The first intercepted call that throws, counted from 0.
 * @property {boolean} isKill Every later call throws too, so nothing more takes effect.
 */

/**
 * @returns {{
 *   interceptMethods: (target: object, methodNames: string[]) => object,
 *   interceptAsyncMethods: (target: object, methodNames: string[]) => object,
 *   setFault: (fault: Fault | null) => void,
 * }} The intercept functions return a copy of `target` whose named methods obey the fault.
 */
export function createFaultInjector() {
  let activeFault = null;
  let callCount = 0;

  function callMethod(target, methodName, methodArguments) {
    const callIndex = callCount++;
    if (
      callIndex === activeFault?.callIndex ||
      (activeFault?.isKill && callIndex > activeFault.callIndex)
    ) {
      throw new Error(`Injected failure in ${methodName}`);
    }
    return target[methodName](...methodArguments);
  }

  function wrapMethods(target, methodNames, invoke) {
    const wrappers = methodNames.map((methodName) => [
      methodName,
      (...methodArguments) => invoke(target, methodName, methodArguments),
    ]);
    return { ...target, ...Object.fromEntries(wrappers) };
  }

  return {
    interceptMethods: (target, methodNames) => wrapMethods(target, methodNames, callMethod),
    interceptAsyncMethods: (target, methodNames) =>
      wrapMethods(target, methodNames, async (...call) => callMethod(...call)),
    setFault(fault) {
      activeFault = fault;
      callCount = 0;
    },
  };
}
