export const CODE_LENGTH = 6;

/** Returns the code in typed or pasted text, which can be a whole email. An incomplete code stays short. */
export const extractCode = (text) => {
  const [pastedCode = text] = text.match(/\b\d{3}[\s-]?\d{3}\b/) ?? [];
  return pastedCode.replace(/\D/g, '').slice(0, CODE_LENGTH);
};
