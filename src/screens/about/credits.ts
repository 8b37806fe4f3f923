type Credit = { readonly work: string; readonly by: string; readonly licence: string };

/** The works named in CREDITS.md, under the key of their heading. A test holds the two together. */
export const CREDITS = {
  voiceCredit: [{ work: 'Kokoro-82M', by: 'hexgrad', licence: 'Apache-2.0' }],
  soundCredit: [
    { work: 'BigSoundBank', by: 'Joseph Sardin', licence: 'CC0' },
    { work: 'Scratch 1.4', by: 'Massachusetts Institute of Technology', licence: 'CC BY-SA 3.0' },
    { work: '0 A.D.', by: 'Wildfire Games', licence: 'CC BY-SA 3.0' },
    { work: 'Minetest Game', by: 'Ryding, Yuval', licence: 'CC0' },
    { work: 'Water footsteps', by: 'AGFX', licence: 'CC BY 3.0' },
    { work: 'Fluid (R3) SoundFont', by: 'Frank Wen, Toby Smithe', licence: 'MIT' },
  ],
  pictureCredit: [{ work: 'Noto Emoji', by: 'Google Inc.', licence: 'Apache-2.0' }],
  fontCredit: [
    { work: 'Nunito', by: 'The Nunito Project Authors', licence: 'SIL Open Font License 1.1' },
    { work: 'Ionicons', by: 'Ionic', licence: 'MIT' },
  ],
  lookCredit: [{ work: 'kids-games', by: 'YasienDwieb', licence: 'Apache-2.0' }],
} satisfies Record<string, readonly Credit[]>;
