import type { Address } from '@/domain/pairing/address';
import type { Operator } from '@dev/fake-register/operator';

export type PairingOffer = Address & { code: string; qrText: string };

/** Holds the pairing code that the operator page shows. */
export function createPairingDisplay(operator: Operator, address: Address) {
  let offer: PairingOffer | undefined;

  function createOffer(): PairingOffer {
    const fields = { ...address, code: operator.createPairingCode() };
    offer = { ...fields, qrText: JSON.stringify(fields) };
    return offer;
  }

  /** Replaces the offer first if its code is used or expired. */
  function getValidOffer(): PairingOffer {
    return offer && operator.isPairingCodeValid(offer.code) ? offer : createOffer();
  }

  return { createOffer, getValidOffer };
}

export type PairingDisplay = ReturnType<typeof createPairingDisplay>;
