import calm from './calm';
import causeEffect from './causeEffect';
import emotion from './emotion';
import music from './music';
import myFeeling from './myFeeling';
import stampArt from './stampArt';

export default [causeEffect, music, stampArt, calm, myFeeling, emotion];
