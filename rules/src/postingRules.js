/** What a contributor agrees to, by language. The app shows it, and the server has it as a page. */
export const POSTING_RULES = {
  en: {
    title: 'Rules for posting',
    rules: [
      'Add only buses that really run, with times that you have seen yourself or been told at the stand.',
      'Post nothing abusive, hateful, sexual, threatening or unlawful.',
      "Routes are public. Put no advertisement, phone number, web address or anyone's personal details in a name.",
      'Vote and report honestly, from one phone.',
      'If you see something offensive, open that bus, tap "Report wrong info" and choose "Other".',
      'A moderator can hide any route, and can block whoever breaks these rules. Their routes, votes and reports are then taken down.',
      'To appeal against a block, send feedback from "About". You can do so once a day.',
    ],
  },
  hi: {
    title: 'पोस्ट करने के नियम',
    rules: [
      'सिर्फ़ वही बसें जोड़ें जो सच में चलती हैं, और वही समय लिखें जो आपने ख़ुद देखा हो या स्टैंड पर पता किया हो।',
      'गाली, नफ़रत, अश्लील बात, धमकी या कोई ग़ैरक़ानूनी बात न लिखें।',
      'रूट सबको दिखते हैं। किसी नाम में विज्ञापन, फ़ोन नंबर, वेबसाइट या किसी की निजी जानकारी न लिखें।',
      'वोट और शिकायत ईमानदारी से, एक ही फ़ोन से करें।',
      'कुछ आपत्तिजनक दिखे तो वह बस खोलें, "गलती बताएँ" दबाएँ और "कुछ और" चुनें।',
      'मॉडरेटर कोई भी रूट छिपा सकते हैं, और नियम तोड़ने वाले को ब्लॉक कर सकते हैं। तब उसके रूट, वोट और शिकायतें हटा दी जाती हैं।',
      'ब्लॉक गलत लगे तो "ऐप के बारे में" खोलकर सुझाव में अपनी बात लिखें। दिन में एक बार लिख सकते हैं।',
    ],
  },
};
