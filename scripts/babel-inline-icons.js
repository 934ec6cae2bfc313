const icons = require('@mdi/js');

/** Metro does not tree-shake, and all of @mdi/js is 3 MB: this turns each imported icon into a constant. */
module.exports = ({ types }) => ({
  visitor: {
    Program(program) {
      for (const statement of program.get('body')) {
        if (!statement.isImportDeclaration() || statement.node.source.value !== '@mdi/js') continue;
        for (const { local, imported } of statement.node.specifiers) {
          for (const use of program.scope.getBinding(local.name).referencePaths) {
            use.replaceWith(types.stringLiteral(icons[imported.name]));
          }
        }
        statement.remove();
      }
    },
  },
});
