export default 'numbers-and-punctuation';
