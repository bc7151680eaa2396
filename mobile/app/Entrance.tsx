// A phone has the whole app at hand. A browser downloads it in two parts: see the web twin.
export { WholeApp as Entrance } from './WholeApp';
