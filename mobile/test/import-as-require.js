// A Babel plugin. Metro resolves `import()` itself; Jest would hand it to Node, which refuses.
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [name] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
    },
  },
});
