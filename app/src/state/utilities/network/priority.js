// On one bar of signal, a quiet refresh must not share the line with what the rider is waiting for.

const urgent = new Set();

export const urgently = (work) => {
  const settled = work.catch(() => {}).then(() => urgent.delete(settled));
  urgent.add(settled);
  return work;
};

export const whenNothingIsUrgent = async () => {
  while (urgent.size > 0) await Promise.all(urgent);
};
